import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { type InputComponent, InputComponentContext } from '../InputBox';
import { useSheetRegistration } from './SheetHost';
import type { SheetLayerProps } from './types';

/**
 * A portal rather than a Modal: iOS cannot present a dialog, the photo picker or the share sheet
 * while a Modal is being dismissed.
 */
export function SheetLayer({ onClose, children }: SheetLayerProps) {
  useSheetRegistration();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <InputComponentContext value={BottomSheetTextInput as InputComponent}>
          {children}
        </InputComponentContext>
      </View>
    </Portal>
  );
}
