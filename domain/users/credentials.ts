import * as z from "zod";

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z.string().trim().toLowerCase().min(1, "required").pipe(z.email("invalidEmail"));

export const passwordResetSchema = z.object({ email: emailSchema });
export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, "required") });
export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, "shortPassword"),
});

export type Credentials = z.infer<typeof signInSchema>;
