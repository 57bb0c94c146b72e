export type NotificationPermission = 'granted' | 'denied' | 'notDetermined';

export interface Notifier {
  cancelAll(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
