import { createHash } from 'node:crypto';

import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { appleSignIn } from '@/platform/appleSignIn';
import { createGoogleSignIn } from '@/platform/googleSignIn';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const NEW_ACCOUNT = { token: 'token', user: null };
const CODE_PATH = '/code?email=reader%40example.com';

function renderWelcome() {
  return renderRoute('/welcome', {
    user: null,
    services: {
      googleSignIn: createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' }),
      appleSignIn: { ...appleSignIn, isAvailable: true },
    },
  });
}

function mockGoogleSuccess() {
  const response = { type: 'success', data: { idToken: 'google-token' } } as SignInResponse;
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response);
}

describe('Welcome', () => {
  it('offers Apple on iOS only, and no Google without a client ID', async () => {
    await renderRoute('/welcome', { user: null });

    await screen.findByRole('button', { name: 'Continue with email' });

    expect(screen.queryAllByText('Continue with Apple')).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('leads a new Google account to onboarding', async () => {
    const { api } = await renderWelcome();
    api.on('post', '/auth/google', NEW_ACCOUNT);
    mockGoogleSuccess();

    await pressButton('Continue with Google');

    await screen.findByText('Make yourself at home');
    expect(api.getRequests('post', '/auth/google')[0]?.body).toEqual({
      identityToken: 'google-token',
    });
  });

  it('gives Apple the hash of the nonce that the server gets', async () => {
    const { api } = await renderWelcome();
    api.on('post', '/auth/apple', NEW_ACCOUNT);
    const credential = { identityToken: 'apple-token', authorizationCode: 'code' };
    jest.mocked(signInAsync).mockResolvedValue(credential as AppleAuthenticationCredential);

    await pressButton('Continue with Apple');

    await screen.findByText('Make yourself at home');
    const nonce = api.getRequests('post', '/auth/apple')[0]!.body.nonce;
    expect(jest.mocked(signInAsync).mock.lastCall?.[0]?.nonce).toBe(
      createHash('sha256').update(nonce).digest('hex'),
    );
  });

  it('shows no error when the user cancels', async () => {
    await renderWelcome();
    const cancellation = Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' });
    jest.mocked(signInAsync).mockClear().mockRejectedValue(cancellation);

    await pressButton('Continue with Apple');

    await waitFor(() => expect(signInAsync).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Continue with Apple', disabled: false });
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });

  it('offers a retry when the server is unreachable', async () => {
    const { api } = await renderWelcome();
    api.on('post', '/auth/google', NEW_ACCOUNT);
    api.setReachable(false);
    mockGoogleSuccess();
    await pressButton('Continue with Google');
    const retryButton = await screen.findByText('Retry');
    api.setReachable(true);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Make yourself at home')).toBeOnTheScreen();
  });
});

describe('Email', () => {
  it('rejects a malformed address without a request', async () => {
    const { api } = await renderRoute('/email', { user: null });
    fireEvent.changeText(await screen.findByLabelText('Email'), 'reader');

    await pressButton('Send code');

    await screen.findByText('Enter an email address, like name@example.com.');
    expect(api.getRequests('post', '/auth/email/code')).toEqual([]);
  });

  it('keeps the address when the server limits attempts', async () => {
    const { api } = await renderRoute('/email', { user: null });
    api.on('post', '/auth/email/code', () => {
      throw createProblem('rate_limited');
    });
    fireEvent.changeText(await screen.findByLabelText('Email'), 'reader@example.com');

    await pressButton('Send code');

    await screen.findByText(/Too many attempts/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('reader@example.com');
  });
});

describe('Code', () => {
  it('submits a pasted code by itself', async () => {
    const api = createFakeApi();
    api.on('post', '/auth/email/verify', NEW_ACCOUNT);
    await renderRoute(CODE_PATH, { api, user: null });

    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');

    await screen.findByText('Make yourself at home');
    expect(api.getRequests('post', '/auth/email/verify').map(({ body }) => body)).toEqual([
      { email: 'reader@example.com', code: '123456' },
    ]);
  });

  it('explains a wrong code', async () => {
    const { api } = await renderRoute(CODE_PATH, { user: null });
    api.on('post', '/auth/email/verify', () => {
      throw createProblem('invalid_credentials');
    });

    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '000000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('replaces a wrong code with the one pasted after it', async () => {
    const { api } = await renderRoute(CODE_PATH, { user: null });
    api.on('post', '/auth/email/verify', ({ body }) => {
      if (body.code !== '123456') throw createProblem('invalid_credentials');
      return NEW_ACCOUNT;
    });
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '000000');
    await screen.findByText(/That code is wrong/);

    fireEvent.changeText(screen.getByLabelText('Sign-in code'), '000000123456');

    expect(await screen.findByText('Make yourself at home')).toBeOnTheScreen();
  });

  it('sends a new code once the delay has passed', async () => {
    const { api } = await renderRoute(CODE_PATH, { user: null });
    api.on('post', '/auth/email/code');
    await screen.findByText(/You can ask for a new code in/);
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);

    await pressButton('Send a new code');

    expect(await screen.findByText('We’ve sent a new code.')).toBeOnTheScreen();
    clock.mockRestore();
  });
});
