import { MINUTE_MS, startLoop } from "./time.js";

const SCHEDULER_INTERVAL_MS = 250;
const SWEEP_INTERVAL_MS = MINUTE_MS;

/** Starts the background jobs, which every process runs. Returns a function that stops them. */
export function startJobs({ services, clock, logger }) {
  const jobs = [
    [services.tickers.startDueTickers, SCHEDULER_INTERVAL_MS],
    [services.entries.publishDueEntries, SCHEDULER_INTERVAL_MS],
    [services.photos.sweepPhotos, SWEEP_INTERVAL_MS],
    [services.sessions.sweepExpiredRecords, SWEEP_INTERVAL_MS],
  ];
  const stopFunctions = jobs.map(([task, intervalMs]) =>
    startLoop({
      clock,
      intervalMs,
      task,
      onError: (error) =>
        logger.error({ err: error, job: task.name }, "Job failed"),
    }),
  );
  return () => Promise.all(stopFunctions.map((stopLoop) => stopLoop()));
}
