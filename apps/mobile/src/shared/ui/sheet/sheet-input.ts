import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { withUniwind } from 'uniwind'
import type { InputComponent } from '../input'

/** The sheet makes room for the keyboard only when the focused input is its own kind. */
export const SheetInput = withUniwind(BottomSheetTextInput) as InputComponent
