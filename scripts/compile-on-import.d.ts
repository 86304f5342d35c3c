export function compileOnImport(folder: string): void;
