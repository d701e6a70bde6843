type SaveCsv = (fileName: string, parts: string[]) => void;

/** Only the browser saves files. */
export const saveCsv: SaveCsv | undefined = undefined;
