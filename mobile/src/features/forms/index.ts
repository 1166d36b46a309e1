export { useCheckedForm, type CheckedForm } from './use-checked-form';
export { useLeaveGuard } from './use-leave-guard';
