import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Hero } from '@/components/molecules/Hero';
import { useToast } from '@/components/overlays/useToast';
import { Screen } from '@/components/templates/Screen';
import { useChangePassword } from '@/hooks/account/useChangePassword';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { MAX_PASSWORD_LENGTH } from '@/utils/passwordPolicy';

import { PasswordChecklist } from './PasswordChecklist';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const displayToast = useToast();
  const { pendingAction, signOut } = useSignOut();
  const { form, isForced, submitForm } = useChangePassword(handleChanged);
  const { control, formState, setFocus } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty && !isForced);
  const newPassword = useWatch({ control, name: 'newPassword' });
  const errorMessage = formState.errors.root?.message;
  const fieldProps = {
    control,
    isSecure: true,
    maxLength: MAX_PASSWORD_LENGTH,
  };

  function handleChanged(wasForced: boolean): void {
    // After a forced change, the navigator replaces this screen with Home.
    if (!wasForced) {
      displayToast({ message: 'Password changed' });
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      actions={
        <Button
          isLoading={formState.isSubmitting}
          label="Save password"
          onPress={submitForm}
        />
      }
      headerRight={
        isForced && (
          <IconButton
            icon={LogOut}
            isDisabled={pendingAction !== null}
            label="Sign out"
            onPress={() => void signOut('signOut')}
          />
        )
      }
      title="Change password"
    >
      {isForced ? (
        <Hero
          icon={KeyRound}
          message="Replace the one you were given with one that only you know."
          title="Choose a password"
        />
      ) : (
        <>
          <AppText color="textSecondary">
            Changing your password signs you out on your other phones.
          </AppText>
          <FormTextField
            autoComplete="current-password"
            enterKeyHint="next"
            label="Current password"
            name="currentPassword"
            onSubmitEditing={() => setFocus('newPassword')}
            submitBehavior="submit"
            {...fieldProps}
          />
        </>
      )}
      <FormTextField
        autoComplete="new-password"
        enterKeyHint="next"
        label="New password"
        name="newPassword"
        onSubmitEditing={() => setFocus('repeatedPassword')}
        submitBehavior="submit"
        {...fieldProps}
      />
      <PasswordChecklist password={newPassword} />
      <FormTextField
        autoComplete="new-password"
        enterKeyHint="done"
        label="Repeat new password"
        name="repeatedPassword"
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      {errorMessage !== undefined && (
        <Banner icon={CircleAlert} message={errorMessage} tone="danger" />
      )}
    </Screen>
  );
}
