export { NoticeWatch } from './NoticeWatch';
export { NotificationSettings } from './NotificationSettings';
export { PopUpPermissionNote } from './PopUpPermissionNote';
