afterEach(() => jest.useRealTimers());

/** Moves the phone's clock without firing its timers, as time in the background does. */
export function setPhoneClock(instant: string | number) {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
    ],
  });
}

export function passMinutesOnPhone(minutes: number) {
  setPhoneClock(Date.now() + minutes * 60_000);
}
