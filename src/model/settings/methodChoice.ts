import {
  type CalculationSettings,
  HIGH_LATITUDE_RULES,
  type HighLatitudeRule,
  isHighLatitudeRuleRelevant,
  type Method,
  METHOD_PARAMETERS,
} from '../schedule';
import type {Settings} from './settings';

/** `methodRule` is a publisher's rule that is not one of `HIGH_LATITUDE_RULES`. */
export type RuleOption = HighLatitudeRule | 'methodRule';

/** A rule that the user has set stays visible everywhere, so that it can be reset. */
export function hasRuleChoice(settings: CalculationSettings): boolean {
  return (
    settings.highLatitudeRule !== undefined ||
    isHighLatitudeRuleRelevant(settings)
  );
}

/** The rule that `method` follows until the user chooses one. */
function getDefaultRuleOption(method: Method): RuleOption {
  const {highLatitudeRule = 'seventhOfNight'} = METHOD_PARAMETERS[method];
  return (
    HIGH_LATITUDE_RULES.find(rule => rule === highLatitudeRule) ?? 'methodRule'
  );
}

export function getSelectedRuleOption({
  method,
  highLatitudeRule,
}: CalculationSettings): RuleOption {
  return highLatitudeRule ?? getDefaultRuleOption(method);
}

/** The default option comes first. */
export function listRuleOptions(method: Method): RuleOption[] {
  return [...new Set([getDefaultRuleOption(method), ...HIGH_LATITUDE_RULES])];
}

/** A method with its own rule drops the user's, which would move the publisher's times. */
export function getMethodChanges(method: Method): Partial<Settings> {
  return METHOD_PARAMETERS[method].highLatitudeRule === undefined
    ? {method}
    : {method, highLatitudeRule: null};
}

/** The default option is stored as null, so that it does not override a later method's rule. */
export function getRuleChanges(
  method: Method,
  option: RuleOption,
): Partial<Settings> {
  return option === 'methodRule' || option === getDefaultRuleOption(method)
    ? {highLatitudeRule: null}
    : {highLatitudeRule: option};
}
