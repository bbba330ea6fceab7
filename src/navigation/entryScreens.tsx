import type {EntryDetail, EntrySummary} from '../api/generated';
import {EditEntryScreen} from '../screens/EditEntryScreen/EditEntryScreen';
import {EntryDetailScreen} from '../screens/EntryDetailScreen/EntryDetailScreen';
import {EntryEditorScreen} from '../screens/EntryEditorScreen/EntryEditorScreen';
import type {
  EditorType,
  EntryFormValues,
} from '../screens/EntryEditorScreen/entryForm';
import {ReceiptViewerScreen} from '../screens/ReceiptViewerScreen/ReceiptViewerScreen';
import type {ReceiptPhoto} from '../utils/receipts';
import {formScreenOptions, RootStack} from './rootStack';

export interface EntryEditorParams {
  /** Defaults to a sale in a business and an expense elsewhere. */
  type?: EditorType;
  /** Limits the type chips, as a Fix Funds sub-entry does. */
  typeChoices?: EditorType[];
  prefill?: Partial<EntryFormValues>;
  /** Asks before closing even an unchanged form, because `prefill` replaces a reversed entry. */
  isReentry?: boolean;
  /** The id of the refused entry that the form corrects. */
  postingId?: string;
}

export type EntryParamList = {
  EntryEditor: EntryEditorParams | undefined;
  /** `summary` is the list row, shown offline and until the detail loads. */
  EntryDetail: {entryId: string; summary?: EntrySummary};
  EditEntry: Pick<EntryDetail, 'entry' | 'permissions'>;
  ReceiptViewer: {
    photos: ReceiptPhoto[];
    initialIndex: number;
    /** The photos' entry, for a user who may remove them. */
    changeableEntryId?: string;
  };
};

export const entryScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="EntryEditor"
      component={EntryEditorScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <RootStack.Screen
      name="EditEntry"
      component={EditEntryScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen
      name="ReceiptViewer"
      component={ReceiptViewerScreen}
      // A horizontal swipe changes the photo, so it must not close the screen.
      options={{animation: 'fade', gestureEnabled: false}}
    />
  </RootStack.Group>
);
