export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  figure?: string | number;
}
