import { useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { i18n } from '../i18n';
import { BAR_GROWTH, textScale, typeScale } from '../theme';
import { typeScaleFor } from '../theme/scripts';
import { Txt } from './Txt';

interface FittedTitleProps {
  variant: 'title' | 'heading';
  children: string;
}

const STEP = 0.88;

/** A bar's title. Where it doesn't fit on a line it shrinks, down to the size of a name, and only then wraps. */
export function FittedTitle({ variant, children }: FittedTitleProps): ReactElement {
  const [share, setShare] = useState(1);
  const { fontSize = 0, lineHeight = 0 } = typeScaleFor(i18n.language)[variant];
  const least = typeScale.name.fontSize / fontSize;

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const line = lineHeight * share * Math.min(textScale(), BAR_GROWTH);
    if (layout.height > 1.5 * line) setShare(Math.max(least, share * STEP));
  }

  return (
    <Txt
      variant={variant}
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_GROWTH}
      onLayout={fit}
      style={share < 1 && { fontSize: fontSize * share, lineHeight: lineHeight * share }}
    >
      {children}
    </Txt>
  );
}
