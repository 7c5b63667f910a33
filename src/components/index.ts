export { AppText } from './AppText';
export { Button } from './buttons/Button';
export type { ButtonProps } from './buttons/Button';
export { Chip } from './buttons/Chip';
export { ChipRow } from './buttons/ChipRow';
export { IconButton } from './buttons/IconButton';
export { QuickAction } from './buttons/QuickAction';
export { SelectableTile } from './buttons/SelectableTile';
export { TextButton } from './buttons/TextButton';
export { Touchable } from './buttons/Touchable';
export { AppTextInput } from './fields/AppTextInput';
export { CodeField, ONE_TIME_CODE_LENGTH } from './fields/CodeField';
export { FieldLayout } from './fields/FieldLayout';
export { inputPresets } from './fields/inputPresets';
export { formatTypedNumber } from './fields/numberEditing';
export { NumberInput } from './fields/NumberInput';
export { PickerField } from './fields/PickerField';
export { SearchField } from './fields/SearchField';
export { TextField } from './fields/TextField';
export type { TextFieldProps } from './fields/TextField';
export { TilePicker } from './fields/TilePicker';
export { CameraDeniedNotice } from './files/CameraDeniedNotice';
export { FileField } from './files/FileField';
export {
  FILE_SOURCES,
  FILE_SOURCE_ICONS,
  FileSourceButtons,
} from './files/FileSourceButtons';
export { PhotoScreen } from './files/PhotoScreen';
export { PickedFileList } from './files/PickedFileList';
export { usePickFile } from './files/usePickFile';
export { useExportUploadedFile } from './files/useUploadedFile';
export type { FileSource } from './files/usePickFile';
export {
  EMPTY_ADDRESS,
  STATE_OPTIONS,
  addressSchema,
  stateSchema,
} from './forms/addressSchema';
export { DiscardGuard } from './forms/DiscardGuard';
export {
  attachmentsSchema,
  buildRequiredTextSchema,
  currentPasswordSchema,
  emailSchema,
  homeAmountSchema,
  mobileSchema,
  newPasswordSchema,
} from './forms/fieldSchemas';
export { FormAddressFields } from './forms/FormAddressFields';
export { FormAttachmentsField } from './forms/FormAttachmentsField';
export { FormDateField } from './forms/FormDateField';
export { FormScreen } from './forms/FormScreen';
export { FormSelectField } from './forms/FormSelectField';
export { FormTextField } from './forms/FormTextField';
export { Avatar } from './graphics/Avatar';
export { BrandPanel } from './graphics/BrandPanel';
export { BrandPanelHeader } from './graphics/BrandPanelHeader';
export { ChartFrame } from './graphics/ChartFrame';
export { CountryFlag } from './graphics/CountryFlag';
export { CurrencyFlag } from './graphics/CurrencyFlag';
export { Confetti } from './graphics/Confetti';
export { IconBadge } from './graphics/IconBadge';
export { Logo } from './graphics/Logo';
export { PaymentCard } from './graphics/PaymentCard';
export { Pill } from './graphics/Pill';
export { ProgressBar } from './graphics/ProgressBar';
export { QrCode } from './graphics/QrCode';
export { SelectionMark } from './graphics/SelectionMark';
export { Wordmark } from './graphics/Wordmark';
export {
  HeaderOverlayContext,
  HeaderTitleSlot,
} from './layout/HeaderTitleSlot';
export { BrandHeader } from './layout/BrandHeader';
export { useFieldError } from './layout/FormScrollView';
export { Screen } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { ScreenIntro } from './layout/ScreenIntro';
export { Section } from './layout/Section';
export { StandaloneScreen } from './layout/StandaloneScreen';
export { StatusMessage } from './layout/StatusMessage';
export { Surface } from './layout/Surface';
export { ThemedStatusBar } from './layout/ThemedStatusBar';
export { WebPageScreen } from './layout/WebPageScreen';
export { BankAccountRows } from './lists/BankAccountRows';
export { DayGroupItem } from './lists/DayGroupItem';
export { DetailRow } from './lists/DetailRow';
export { Footnote } from './lists/Footnote';
export { ListRow } from './lists/ListRow';
export type { Option } from './lists/OptionRow';
export { PagedList } from './lists/PagedList';
export type { ItemNeighbours, PagedQuery } from './lists/PagedList';
export { PickerRow } from './lists/PickerRow';
export { RowAction } from './lists/RowAction';
export { RowGroup } from './lists/RowGroup';
export { SearchableOptionList } from './lists/SearchableOptionList';
export { SwitchRow } from './lists/SwitchRow';
export { TimelineRow } from './lists/TimelineRow';
export { AmountPanel } from './money/AmountPanel';
export type { AmountPanelProps } from './money/AmountPanel';
export { DebtAmount } from './money/DebtAmount';
export { LargeAmount } from './money/LargeAmount';
export { MoneyRow } from './money/MoneyRow';
export { MoneyText } from './money/MoneyText';
export { ReceiptScreen } from './money/ReceiptScreen';
export { useFittedFontSize } from './money/useFittedFontSize';
export { ActionSheet } from './overlays/ActionSheet';
export type { SheetAction } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export { ConfirmSheet } from './overlays/ConfirmSheet';
export { LockOverlayHost } from './overlays/LockOverlayHost';
export { CountrySheet } from './overlays/CountrySheet';
export { DateRangeSheet } from './overlays/DateRangeSheet';
export type { DateRangePreset } from './overlays/DateRangeSheet';
export { OptionSheet } from './overlays/OptionSheet';
export { ToastProvider } from './overlays/ToastProvider';
export { ToastRow } from './overlays/ToastRow';
export { SheetQueueProvider } from './overlays/SheetQueueProvider';
export { useCopySecret } from './overlays/useCopySecret';
export { useCopyText } from './overlays/useCopyText';
export type { RefreshableQuery } from './states/ConnectionBanner';
export { EmptyState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { ErrorNotice } from './states/ErrorNotice';
export { NoCodeMatch } from './states/NoCodeMatch';
export { Notice } from './states/Notice';
export { PermissionNotice } from './states/PermissionNotice';
export { QueryContent } from './states/QueryContent';
export { RetryRow } from './states/RetryRow';
export { Skeleton } from './states/Skeleton';
export { SkeletonRows } from './states/SkeletonRows';
