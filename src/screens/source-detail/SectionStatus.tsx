import { Fragment, type ReactElement } from 'react';
import { Text } from '../../ui/Text';
import type { SectionDescription } from './describe-section';

export function SectionStatus({ description }: { description: SectionDescription }): ReactElement {
  return (
    <>
      <Text preset="caption" isTabular color="textSecondary">
        {description.statusParts.map(({ text, isWarning }, index) => (
          <Fragment key={text}>
            {index > 0 && ' · '}
            <Text preset="caption" isStrong={isWarning} color={isWarning ? 'warning' : 'textSecondary'}>
              {text}
            </Text>
          </Fragment>
        ))}
      </Text>
      {description.effectiveWeightText !== null && (
        <Text preset="caption" isTabular color="textSecondary">
          {description.effectiveWeightText}
        </Text>
      )}
    </>
  );
}
