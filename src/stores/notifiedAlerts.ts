import type { Alert } from '@/api/generated';
import type { SqlDatabase } from '@/platform/types';

const MAX_ALERT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Records `alerts` as notified and returns those that were not recorded yet. The insert is atomic, so the
 * app and the background task never both get the same alert. Alerts past MAX_ALERT_AGE_MS are left out.
 */
export async function insertUnnotifiedAlerts(database: SqlDatabase, alerts: Alert[]): Promise<Alert[]> {
  const cutoff = Date.now() - MAX_ALERT_AGE_MS;
  const recentAlerts = alerts.filter((alert) => Date.parse(alert.createdAt) >= cutoff);
  if (recentAlerts.length === 0) return [];

  await database.runAsync('DELETE FROM notified_alerts WHERE created_at < ?', [cutoff]);
  const rows = await database.getAllAsync<{ id: string }>(
    `INSERT OR IGNORE INTO notified_alerts (id, created_at)
     VALUES ${recentAlerts.map(() => '(?, ?)').join(', ')} RETURNING id`,
    recentAlerts.flatMap((alert) => [alert.id, Date.parse(alert.createdAt)]),
  );
  return recentAlerts.filter((alert) => rows.some((row) => row.id === alert.id));
}
