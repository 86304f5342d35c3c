/** Something that the operator must fix. The command prints its message alone. */
export class StartupError extends Error {}
