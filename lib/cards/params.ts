import type { CardDef, NumberParamDef, OptionParamDef, ParamDef, ParamOption } from './card-def';

export type ParamValue = number | string;
export type ParamValues = Record<string, ParamValue>;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number, with a decimal point or comma. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

/** Rounds `value` to the parameter's precision (1 or 0.1) and clamps it to its range. */
export function clampNumber(param: NumberParamDef, value: ParamValue | undefined): number {
  const number = typeof value === 'string' ? parseDecimal(value) : value;
  if (typeof number !== 'number' || Number.isNaN(number)) return param.default;
  const stepsPerUnit = param.type === 'float' ? 10 : 1;
  const rounded = Math.round(number * stepsPerUnit) / stepsPerUnit;
  return Math.min(param.max, Math.max(param.min, rounded));
}

export function clampOption(param: OptionParamDef, value: ParamValue | undefined): ParamOption {
  const normalizedValue = String(value).trim().toLowerCase();
  return param.options.find((option) => option === normalizedValue) ?? param.default;
}

function clampParam(param: ParamDef, value: ParamValue | undefined): ParamValue {
  return 'options' in param ? clampOption(param, value) : clampNumber(param, value);
}

/** Returns a valid value for every parameter of `card`; a missing value becomes the default. */
export function clampParams(card: CardDef, values: ParamValues = {}): ParamValues {
  return Object.fromEntries(
    card.params.map((param) => [param.key, clampParam(param, values[param.key])]),
  );
}
