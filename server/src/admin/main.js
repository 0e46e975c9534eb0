import { describeError } from "../errors.js";
import { createProgram } from "./createProgram.js";

try {
  await createProgram({ environment: process.env }).parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
