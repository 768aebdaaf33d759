import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';

import type { SheetProps } from './sheet';
import { SheetFrame } from './sheetFrame';
import { SheetHeading, SheetLayout } from './sheetLayout';

// Enough rows to fill the tallest sheet, so its height is final after the first render.
const INITIAL_ROW_COUNT = 24;

type ListSheetProps<Item> = Omit<SheetProps, 'children' | 'isTitleCentered'> &
  Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'extraData'> & {
    listHeader?: ReactNode;
  };

/** A sheet whose content is a virtualized list. */
export function ListSheet<Item>({
  description,
  footer,
  listHeader,
  data,
  renderItem,
  keyExtractor,
  extraData,
  ...props
}: ListSheetProps<Item>) {
  return (
    <SheetFrame {...props}>
      <SheetLayout
        footer={footer}
        renderScrollable={(contentContainerStyle, endSpacer) => (
          <BottomSheetFlatList
            data={data}
            renderItem={renderItem}
            keyExtractor={keyExtractor}
            extraData={extraData}
            initialNumToRender={INITIAL_ROW_COUNT}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentContainerStyle}
            ListFooterComponent={endSpacer}
            ListHeaderComponent={
              <>
                <SheetHeading title={props.title} description={description} />
                {listHeader}
              </>
            }
          />
        )}
      />
    </SheetFrame>
  );
}
