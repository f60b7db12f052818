export async function cueMusic() {
  return { sting() {}, outro() {} };
}
