import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores the call while another task runs. `task` handles its own errors. */
  runTask(task: () => Promise<void>): void;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);
  return {
    isRunning,
    runTask(task) {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      setIsRunning(true);
      void task().finally(() => {
        isLockedRef.current = false;
        setIsRunning(false);
      });
    },
  };
}
