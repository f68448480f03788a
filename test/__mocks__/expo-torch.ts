// Jest takes this for the package, which crashes on import without a phone.
// It answers as its Kotlin and Swift do.
export const [ON, OFF] = ['ON', 'OFF'];

/** `refusal` is the code that calls are rejected with. At first there is no torch. */
export const torch = { refusal: 'E_TORCH_UNAVAILABLE', lit: false };

export const setStateAsync = jest.fn(async (state) => {
  if (torch.refusal) {
    throw Object.assign(new Error('Torch is not available'), {
      code: torch.refusal,
    });
  }
  torch.lit = state === ON;
});
