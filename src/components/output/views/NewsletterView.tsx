import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { measureSection } from '@/engine';
import { tw } from '@/lib/tw';

import { LimitCounter } from '../LimitCounter';
import { SectionActions } from '../SectionActions';
import { SpanText } from '../SpanText';
import type { OutputViewProps } from '../types';
import { FormattedCopyButtons } from './FormattedCopyButtons';

const COLOR = FORMAT_COLORS.newsletter;

export function NewsletterView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const { sections } = props.output;
  const [subject, ...bodySections] = sections;
  return (
    <View style={tw`gap-3`}>
      <View style={tw`overflow-hidden rounded-lg border border-border bg-surface`}>
        <View style={[tw`gap-1.5 p-4`, { backgroundColor: applyOpacity(COLOR, 0.09) }]}>
          <View style={tw`flex-row flex-wrap items-center gap-2`}>
            <Text variant="overline" color={COLOR}>
              {subject.label}
            </Text>
            <LimitCounter measure={measureSection('newsletter', subject)} />
            <SectionActions
              {...props}
              sectionIndex={0}
              sectionName={t('sectionName.subject')}
            />
          </View>
          <SpanText spans={subject.spans} variant="lead" />
        </View>
        <View style={tw`gap-5 p-4`}>
          {bodySections.map(({ label, labelOrigin, spans }, index) => (
            <View key={index} style={tw`gap-1`}>
              <View style={tw`flex-row items-start gap-1`}>
                {labelOrigin ? (
                  <SpanText
                    spans={[{ text: label, origin: labelOrigin, isLead: false }]}
                    variant="lead"
                    style={tw`flex-1`}
                  />
                ) : (
                  <SpanText spans={spans} color={COLORS.secondary} style={tw`flex-1`} />
                )}
                <SectionActions
                  {...props}
                  sectionIndex={index + 1}
                  sectionName={label}
                  canCopy={false}
                />
              </View>
              {labelOrigin && <SpanText spans={spans} />}
            </View>
          ))}
        </View>
      </View>
      <FormattedCopyButtons format="newsletter" sections={sections} />
    </View>
  );
}
