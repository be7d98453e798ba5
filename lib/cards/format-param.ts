import { i18n } from '../i18n/i18n';
import type { ParamDef } from './card-def';
import { clampNumber, clampOption, type ParamValue } from './params';

/** The text that users see for a parameter value, such as "20 cm" or "Red". */
export function formatParam(param: ParamDef, value: ParamValue | undefined): string {
  return 'options' in param
    ? i18n.t(`common.option.${clampOption(param, value)}`)
    : i18n.t(`common.unit.${param.unit}`, { count: clampNumber(param, value) });
}
