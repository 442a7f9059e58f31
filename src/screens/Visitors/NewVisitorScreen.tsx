import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { DateTimeField } from '@/components/organisms/DateTimeField';
import { SiteField } from '@/components/organisms/SiteField';
import { Screen } from '@/components/templates/Screen';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useField } from '@/hooks/forms/useField';
import { useFormNotice } from '@/hooks/forms/useFormNotice';
import { MAX_LENGTHS, useVisitorForm } from '@/hooks/visitors/useVisitorForm';
import type { ScreenProps } from '@/navigation/types';
import { selectConnectionStatus } from '@/store/slices/connection';

export function NewVisitorScreen({
  route,
}: ScreenProps<'NewVisitor'>): ReactElement {
  const { isWalkIn = false, siteId } = route.params ?? {};
  const { form, submitForm } = useVisitorForm(isWalkIn, siteId);
  const { control, formState, setFocus } = form;
  const expectedAtField = useField(control, 'expectedAt');
  const siteIdField = useField(control, 'siteId');
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const notice = useFormNotice({
    errorMessage: formState.errors.root?.message,
    isOffline,
  });
  const now = useNow();
  return (
    <Screen
      actions={
        <Button
          isDisabled={isOffline}
          isLoading={formState.isSubmitting}
          label={isWalkIn ? 'Approve and check in' : 'Send request'}
          onPress={submitForm}
        />
      }
      leadAction={notice}
      title={isWalkIn ? 'Register a walk-in' : 'Request a visit'}
    >
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        label="Visitor's name"
        maxLength={MAX_LENGTHS.name}
        name="name"
        onSubmitEditing={() => setFocus('host')}
        returnKeyType="next"
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        label="Host"
        maxLength={MAX_LENGTHS.host}
        name="host"
        onSubmitEditing={() => setFocus('purpose')}
        placeholder="Who they're visiting"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <FormTextField
        control={control}
        label="Purpose"
        maxLength={MAX_LENGTHS.purpose}
        name="purpose"
        placeholder="Meeting, delivery, repair"
      />
      {!isWalkIn && (
        <DateTimeField
          label="Expected"
          minimum={new Date(now)}
          mode="datetime"
          {...expectedAtField}
        />
      )}
      <SiteField {...siteIdField} />
      <FormTextField
        control={control}
        hint="Used to reach them in an emergency."
        isOptional
        keyboardType="phone-pad"
        label="Visitor's phone"
        maxLength={MAX_LENGTHS.phone}
        name="phone"
      />
    </Screen>
  );
}
