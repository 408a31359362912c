/** A fault that the operator can mend, printed as a sentence with no stack. */
export class OperatorError extends Error {}

/** Runs `open`, blaming `setting` if it fails. */
export async function withSetting(setting, open) {
  try {
    return await open();
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error;
    }
    throw new OperatorError(
      `${setting} cannot be used: ${error.message || error.code}`,
      {cause: error},
    );
  }
}
