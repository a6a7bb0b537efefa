export { AmountField, amountString } from './AmountField';
export { Field, Input, PickerButton } from './Field';
export { DateTimeField, SegmentedField, StepperField, TextField, ToggleField } from './fields';
export { FormScreen, FormSheet, SubmitButton } from './frames';
export { optionalString, requiredString } from './schemas';
export { SearchableRows } from './SearchableRows';
export { SelectField, type SelectOption } from './SelectField';
export { SuggestionField } from './SuggestionField';
export { bindField, useForm, type FieldProps, type Form } from './useForm';
