import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { SelectField } from '@/components/organisms/SelectField';
import { useOrganisationSearch } from '@/hooks/account/useOrganisationSearch';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useReconnect } from '@/hooks/app/useReconnect';
import type { SignInMethod } from '@/runtime/session';

import { SignInLayout } from './SignInLayout';
import { SignInPage } from './SignInPage';

export function SignInScreen(): ReactElement {
  const { organisations, ...remoteSearch } = useOrganisationSearch();
  const signIn = useSignIn();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { step } = signIn;
  // The listed record is newer than the remembered one.
  const organisation =
    organisations.find(({ id }) => id === signIn.organisation?.id) ??
    signIn.organisation;
  const primaryMethod = organisation?.hasSso ? 'sso' : 'password';
  const isBusy = step.name === 'starting' || step.name === 'completing';

  useReconnect(() => {
    if (remoteSearch.errorMessage !== undefined) {
      remoteSearch.onRetry();
    }
  });

  function startSignIn(method: SignInMethod): void {
    setIsSubmitted(true);
    if (organisation) {
      signIn.startSignIn(organisation, method, 'webView');
    }
  }

  function selectOrganisation(organisationId: string): void {
    const match = organisations.find(({ id }) => id === organisationId);
    if (match) {
      signIn.selectOrganisation(match);
    }
  }

  function renderBanner(): ReactElement | null {
    if (step.name === 'browser') {
      return (
        <Banner
          icon={ExternalLink}
          message="Carry on in your browser. You'll come back here once you're signed in."
          tone="accent"
        />
      );
    }
    if (step.name === 'idle' && step.errorMessage !== undefined) {
      return (
        <Banner icon={CircleAlert} message={step.errorMessage} tone="danger" />
      );
    }
    if (remoteSearch.errorMessage !== undefined) {
      return (
        <Banner
          actionLabel="Retry"
          icon={WifiOff}
          message={remoteSearch.errorMessage}
          onPress={remoteSearch.onRetry}
        />
      );
    }
    return signIn.hasSessionExpired ? (
      <Banner
        icon={Clock}
        message="You've been signed out. Sign in again to get alerts."
      />
    ) : null;
  }

  if (step.name === 'webView' && organisation) {
    return (
      <SignInPage
        onCancel={signIn.cancelSignIn}
        onError={signIn.handlePageError}
        onOpenBrowser={() =>
          signIn.startSignIn(organisation, step.method, 'browser')
        }
        onRedirect={signIn.handleRedirect}
        title={organisation.name}
        url={step.url}
      />
    );
  }

  return (
    <SignInLayout>
      {renderBanner()}
      <SelectField
        emptyHint="No organisation has been set up yet."
        error={
          isSubmitted && !organisation
            ? 'Choose your organisation first.'
            : undefined
        }
        label="Organisation"
        onChange={selectOrganisation}
        options={organisations.map(({ id, name }) => ({
          label: name,
          value: id,
        }))}
        placeholder="Choose your organisation"
        remoteSearch={remoteSearch}
        value={organisation?.id}
        valueText={organisation?.name}
      />
      <View style={styles.actions}>
        <Button
          isLoading={isBusy}
          label="Sign in"
          onPress={() => startSignIn(primaryMethod)}
        />
        {primaryMethod === 'sso' ? (
          <Button
            label="Use a password instead"
            onPress={() => !isBusy && startSignIn('password')}
            size="small"
            tone="accent"
            variant="plain"
          />
        ) : (
          <View style={styles.note}>
            <AppText color="textSecondary" isCentered variant="metadata">
              For employees, contractors and authorised partners.
            </AppText>
          </View>
        )}
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
  note: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
