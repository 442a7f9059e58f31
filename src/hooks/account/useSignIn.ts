import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { toRequestError } from '@/data/errors';
import type { Organisation } from '@/data/services/accounts';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import type { SignInAttempt, SignInMethod } from '@/runtime/session';
import { selectLastOrganisation } from '@/store/slices/preferences';
import { selectHasSessionExpired } from '@/store/slices/session';

export type SignInStep =
  | { errorMessage?: string; name: 'idle' }
  | { method: SignInMethod; name: 'starting' }
  | { method: SignInMethod; name: 'webView'; url: string }
  | { name: 'browser' }
  | { name: 'completing' };

interface SignIn {
  cancelSignIn: () => void;
  handlePageError: () => void;
  handleRedirect: (url: string) => void;
  hasSessionExpired: boolean;
  organisation: Organisation | null;
  selectOrganisation: (organisation: Organisation) => void;
  startSignIn: (
    organisation: Organisation,
    method: SignInMethod,
    target: 'browser' | 'webView',
  ) => void;
  step: SignInStep;
}

const PAGE_ERROR_MESSAGE =
  "The sign-in page didn't load. Check your connection and try again.";
const INCOMPLETE_MESSAGE = "Sign-in didn't finish. Try again.";

export function useSignIn(): SignIn {
  const { device, session } = useRuntime();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const lastOrganisation = useAppSelector(selectLastOrganisation);
  const [selectedOrganisation, setSelectedOrganisation] =
    useState<Organisation | null>(null);
  const [step, setStep] = useState<SignInStep>({ name: 'idle' });
  const attemptRef = useRef<SignInAttempt | null>(null);

  function resetStep(errorMessage?: string): void {
    attemptRef.current = null;
    setStep({ errorMessage, name: 'idle' });
  }

  function handleFailure(error: unknown): void {
    resetStep(toRequestError(error).message);
  }

  async function openPage(
    organisation: Organisation,
    method: SignInMethod,
    target: 'browser' | 'webView',
  ): Promise<void> {
    setStep({ method, name: 'starting' });
    const attempt = await session.beginSignIn(organisation, method);
    attemptRef.current = attempt;
    if (target === 'webView') {
      setStep({ method, name: 'webView', url: attempt.url });
    } else {
      setStep({ name: 'browser' });
      await device.links.openBrowser(attempt.url);
    }
  }

  function handleRedirect(url: string): void {
    const attempt = attemptRef.current;
    if (!attempt || !url.startsWith(device.config.signInRedirectUri)) {
      return;
    }
    // The code is single use, and the webview and the URL scheme may both report it.
    attemptRef.current = null;
    const params = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
    const code = params.get('code');
    if (code) {
      setStep({ name: 'completing' });
      attempt.complete(code).catch(handleFailure);
    } else {
      resetStep(params.get('error') ?? INCOMPLETE_MESSAGE);
    }
  }

  const handleUrl = useEffectEvent(handleRedirect);
  useEffect(() => device.links.onUrl((url) => handleUrl(url)), [device]);

  return {
    cancelSignIn: () => resetStep(),
    handlePageError() {
      if (attemptRef.current) {
        resetStep(PAGE_ERROR_MESSAGE);
      }
    },
    handleRedirect,
    hasSessionExpired,
    organisation: selectedOrganisation ?? lastOrganisation,
    selectOrganisation(organisation) {
      setSelectedOrganisation(organisation);
      resetStep();
    },
    startSignIn: (...args) => void openPage(...args).catch(handleFailure),
    step,
  };
}
