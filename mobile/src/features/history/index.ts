export const HistoryScreen = (): null => null;
