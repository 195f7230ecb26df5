const openings: object[] = [];
let close: (result: object) => void = () => {};

/** Android's date dialog. */
export const dateDialog = {
  openings,
  pick: (day: Date) =>
    close({ action: 'dateSetAction', timestamp: day.getTime(), utcOffset: 0 }),
  cancel: () => close({ action: 'dismissedAction' }),
  reset() {
    openings.length = 0;
  },
  module: {
    open: (options: object) =>
      new Promise(resolve => {
        openings.push(options);
        close = resolve;
      }),
    dismiss: async () => true,
  },
};
