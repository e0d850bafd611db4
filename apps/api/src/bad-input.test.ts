import { expect, it } from 'vitest';
import { badInputsFor } from '../testing/every-call/bad-inputs';
import { EXAMPLES, rightfulCallers, send } from '../testing/every-call/calls';
import { newScene, signInRegulars } from '../testing/every-call/scene';
import { startRealWalletApi } from '../testing/real-wallets';

const wallets = await startRealWalletApi();
const regulars = await signInRegulars(wallets);
const takingInput = EXAMPLES.filter(([, { call }]) => badInputsFor(call).length > 0);

/** Edits and additions, which reach the database however often they are made. Any other write may use its records up. */
const REPEATABLE = /^(GET|PATCH) |^POST \/(bookings|trips|vehicles|threads|support\/promotions)$|\/(messages|driver)$/;

it.concurrent.each(takingInput)(
  '%s gives malformed and oversized input a clear 4xx, and never a 500',
  async (name, example) => {
    async function prepare() {
      const scene = await newScene(wallets, regulars);
      return { token: scene[rightfulCallers(example)[0]!].accessToken, request: await example.request(scene) };
    }
    let good = await prepare();
    const wrong: string[] = [];
    for (const { label, apply, mustBeRefused } of badInputsFor(example.call)) {
      const { status, code } = await send(wallets.api.url, good.token, example.call, apply(good.request));
      const wasAdmitted = code !== 'unauthenticated' && code !== 'forbidden';
      if (status >= 500 || !wasAdmitted || (mustBeRefused && !code)) wrong.push(`${label}: ${status}`);
      if (!code && !REPEATABLE.test(name)) good = await prepare();
    }
    expect(wrong).toEqual([]);
  },
);
