export type PermissionStatus = 'notDetermined' | 'granted' | 'denied';
