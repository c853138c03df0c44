const ERROR_KIND = /^[A-Za-z]{0,40}Error$/;
/** As Hermes writes one: `at name (address at /folder/main.jsbundle:1:2345)`. */
const FRAME = /^\s*at ([\w$.<>?]+) \((?:address at )?(?:.*\/)?([\w.]+bundle:\d+:\d+)\)$/;

/** The kind of error and where in the code it arose. A message can hold what a user typed, so none is kept. */
export function anonymousError(thrown: unknown): Error {
  const {
    name,
    message,
    stack = '',
  } = thrown instanceof Error ? thrown : { name: '', message: '', stack: '' };
  const kind = ERROR_KIND.test(name) ? name : 'Error';
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .flatMap((line) => (FRAME.test(line) ? line.replace(FRAME, '    at $1 ($2)') : []));
  return Object.assign(new Error(kind), { name: kind, stack: [`${kind}: ${kind}`, ...frames].join('\n') });
}
