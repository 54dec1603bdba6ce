export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order given. A failure does not stop what follows. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
