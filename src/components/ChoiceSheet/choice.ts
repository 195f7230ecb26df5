export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  figure?: string | number;
  /** Other words that a search finds it by. */
  keywords?: readonly string[];
}
