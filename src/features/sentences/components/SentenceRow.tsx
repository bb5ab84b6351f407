import Anchor from 'lucide-react-native/icons/anchor';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Control, Option, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { SENTENCE_RULE_KINDS, type SentenceRuleKind } from '@/engine';
import { tw } from '@/lib/tw';

const RULE_ICONS = { hook: Anchor, included: Pin, excluded: EyeOff };

interface SentenceRowProps {
  text: string;
  ruleKind: SentenceRuleKind | null;
  accentColor: string;
  /** True when the rule cannot be met within the format's limits. */
  isUnmet: boolean;
  isExpanded: boolean;
  onPress(): void;
  onChangeRule(kind: SentenceRuleKind | null): void;
}

export function SentenceRow({
  text,
  ruleKind,
  accentColor,
  isUnmet,
  isExpanded,
  onPress,
  onChangeRule,
}: SentenceRowProps): ReactNode {
  const { t } = useTranslation('sentences');
  const isExcluded = ruleKind === 'excluded';
  const RuleIcon = ruleKind && !isExcluded && RULE_ICONS[ruleKind];
  return (
    <View
      style={[
        tw`rounded-lg border border-surface bg-surface`,
        ruleKind && tw`border-border`,
        isExpanded && tw`border-primary`,
      ]}
    >
      <Control
        label={text}
        aria-expanded={isExpanded}
        aria-valuetext={
          [ruleKind && t(`rule.${ruleKind}`), isUnmet && t('unmet')]
            .filter(Boolean)
            .join('. ') || undefined
        }
        onPress={onPress}
        style={tw`gap-1 px-4 py-3`}
      >
        {RuleIcon && (
          <View style={tw`flex-row items-center gap-1.5`}>
            <RuleIcon size={13} color={accentColor} />
            <Text variant="overline" color={accentColor} style={tw`shrink`}>
              {t(`rule.${ruleKind}`)}
            </Text>
          </View>
        )}
        <Text
          color={isExcluded ? COLORS.muted : COLORS.primary}
          style={isExcluded && tw`line-through`}
        >
          {text}
        </Text>
        {isUnmet && (
          <Text variant="caption" color={COLORS.warning}>
            {t('unmet')}
          </Text>
        )}
      </Control>
      {isExpanded && (
        <View
          role="radiogroup"
          aria-label={t('ruleGroup')}
          style={tw`flex-row flex-wrap gap-2 px-3 pb-3`}
        >
          {SENTENCE_RULE_KINDS.map((kind) => (
            <Option
              key={kind}
              variant="chip"
              item={{
                value: kind,
                label: t(`rule.${kind}`),
                icon: RULE_ICONS[kind],
                iconColor: COLORS.primary,
              }}
              isSelected={kind === ruleKind}
              onSelect={() => onChangeRule(kind === ruleKind ? null : kind)}
              style={[
                tw`px-2`,
                kind !== ruleKind && tw`border-control bg-control`,
                tw`grow`,
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}
