export { CellText } from './components/CellText';
export { ChoiceFilter } from './components/ChoiceFilter';
export { CsvButton } from './components/CsvButton';
export { DeskTable } from './components/DeskTable';
export { MonthStepper } from './components/MonthStepper';
export type { Column, Sort } from './columns';
export { useDirectoryChoices } from './hooks/useDirectoryChoices';
export { useTimeCells } from './hooks/useTimeCells';
