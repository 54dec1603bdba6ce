/** Gives each session one engine of a kind, made on first use. It should stop when the session's signal aborts. */
export function attached<Session extends object, Engine>(
  create: (session: Session) => Engine,
): (session: Session) => Engine {
  const engines = new WeakMap<Session, Engine>();
  return (session) => {
    const engine = engines.get(session) ?? create(session);
    engines.set(session, engine);
    return engine;
  };
}
