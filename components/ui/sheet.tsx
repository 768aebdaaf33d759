import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SheetFrame, type SheetFrameProps } from './sheetFrame';
import { SheetHeading, SheetLayout, type SheetHeadingProps } from './sheetLayout';

export type SheetProps = Omit<SheetFrameProps, 'children'> &
  SheetHeadingProps & { footer?: ReactNode; children?: ReactNode };

/**
 * A bottom sheet as tall as its content. The content renders in the root portal, outside the
 * navigator: navigate with expo-router's `router`, not with its hooks.
 */
export function Sheet({ description, isTitleCentered, footer, children, ...props }: SheetProps) {
  return (
    <SheetFrame {...props}>
      <SheetLayout
        footer={footer}
        renderScrollable={(contentContainerStyle, endSpacer) => (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentContainerStyle}
          >
            <SheetHeading
              title={props.title}
              description={description}
              isTitleCentered={isTitleCentered}
            />
            {children}
            {endSpacer}
          </BottomSheetScrollView>
        )}
      />
    </SheetFrame>
  );
}
