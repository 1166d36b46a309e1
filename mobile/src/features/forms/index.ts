export { useCheckedForm, type CheckedForm } from './use-checked-form';
