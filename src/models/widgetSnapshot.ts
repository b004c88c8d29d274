export interface WidgetSnapshot {
  version: 1;
}
