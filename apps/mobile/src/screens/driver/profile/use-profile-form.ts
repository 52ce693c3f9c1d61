import {
  parseBadgeNo,
  parseLicenceNo,
  parseName,
  parseVehicleNo,
  type DocumentRefusalReason,
  type DriverProfile,
  type Mode,
  type ParseResult,
  type TextRefusalReason,
} from '@tipahiya/shared';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useParsedField, type ParsedField } from '@/hooks/use-parsed-field';
import { useDriverServices } from '@/hooks/use-services';
import type { DriverProfileSubmission } from '@/queries/driver-profile';
import { useUser } from '@/queries/user';
import { updateProfileDraft } from '@/stores/driver-preferences-store';

const TEXT_FIELD_NAMES = ['name', 'vehicleNo', 'licenceNo', 'badgeNo'] as const;
type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];
export type DocumentName = Exclude<TextFieldName, 'name'>;

interface DraftField<Reason extends string> extends ParsedField<Reason> {
  isChanged: boolean;
}

export interface ProfileForm {
  name: ParsedField<TextRefusalReason>;
  documents: Record<DocumentName, ParsedField<DocumentRefusalReason>>;
  mode: Mode;
  setMode: (mode: Mode) => void;
  photoBase64: string | null;
  setPhotoBase64: (photoBase64: string) => void;
  hasPhotoError: boolean;
  hasErrors: boolean;
  /** The text fields that the latest submission refused, from the top of the form. */
  refusedFieldNames: TextFieldName[];
  isChanged: boolean;
  /** Returns the parsed values, or marks each refused field and returns null. */
  parseForm: () => DriverProfileSubmission | null;
}

/** A parsed field whose text is also written to the stored draft. */
function useDraftField<Reason extends string>(
  key: TextFieldName,
  parse: (input: string) => ParseResult<Reason>,
  savedValue = '',
): DraftField<Reason> {
  const { preferencesStore } = useDriverServices();
  const field = useParsedField(parse, preferencesStore.getState().profileDraft[key] ?? savedValue);
  const result = parse(field.text);
  return {
    ...field,
    isChanged: (result.success ? result.value : field.text) !== savedValue,
    setText(text) {
      field.setText(text);
      updateProfileDraft(preferencesStore, { [key]: text });
    },
  };
}

export function useProfileForm(profile: DriverProfile | null): ProfileForm {
  const { preferencesStore } = useDriverServices();
  const user = useUser();
  const nameField = useDraftField('name', parseName, profile?.name ?? user.name);
  const documents = {
    vehicleNo: useDraftField('vehicleNo', parseVehicleNo, profile?.vehicleNo),
    licenceNo: useDraftField('licenceNo', parseLicenceNo, profile?.licenceNo),
    badgeNo: useDraftField('badgeNo', parseBadgeNo, profile?.badgeNo),
  };
  const savedMode = profile?.mode ?? 'auto';
  const mode = useStore(preferencesStore, (state) => state.profileDraft.mode) ?? savedMode;
  const [photoBase64, setPhotoBase64] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [refusedFieldNames, setRefusedFieldNames] = useState<TextFieldName[]>([]);
  const hasPhoto = Boolean(photoBase64 ?? profile?.photoUrl);
  const hasPhotoError = wasSubmitted && !hasPhoto;
  const textFields = [nameField, ...Object.values(documents)];

  function parseForm(): DriverProfileSubmission | null {
    setWasSubmitted(true);
    const name = nameField.parseText();
    const vehicleNo = documents.vehicleNo.parseText();
    const licenceNo = documents.licenceNo.parseText();
    const badgeNo = documents.badgeNo.parseText();
    const values = { name, vehicleNo, licenceNo, badgeNo };
    setRefusedFieldNames(TEXT_FIELD_NAMES.filter((fieldName) => values[fieldName] === null));
    if (!hasPhoto || !name || !vehicleNo || !licenceNo || !badgeNo) return null;
    return { fields: { name, mode, vehicleNo, licenceNo, badgeNo }, photoBase64 };
  }

  return {
    name: nameField,
    documents,
    mode,
    setMode: (nextMode) => updateProfileDraft(preferencesStore, { mode: nextMode }),
    photoBase64,
    setPhotoBase64,
    hasPhotoError,
    refusedFieldNames,
    hasErrors: hasPhotoError || textFields.some((field) => field.refusalReason !== null),
    isChanged: photoBase64 !== null || mode !== savedMode || textFields.some((field) => field.isChanged),
    parseForm,
  };
}
