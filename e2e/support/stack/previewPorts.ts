const FIRST_PORT = 18_300;
const PORT_COUNT = 32;

/** A test server allows these origins, so that any run's preview can use it. */
export const PREVIEW_PORTS = Array.from({ length: PORT_COUNT }, (_, index) => FIRST_PORT + index);

export function getPreviewUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
