import { SingleBar } from 'cli-progress';

const megabytes = (bytes) => (bytes / 1e6).toFixed(1);

/** A bar on stderr that counts bytes. Where that is not a terminal, it is a line every 5 s. */
export function startProgress(label, totalBytes) {
  const bar = new SingleBar({
    format: '{bar} {value}/{total} MB  {label}',
    formatValue: (value, options, field) =>
      ['value', 'total'].includes(field) ? megabytes(value) : value,
    barsize: 24,
    noTTYOutput: true,
    notTTYSchedule: 5000,
    clearOnComplete: true,
  });
  bar.start(totalBytes, 0, { label });
  return bar;
}
