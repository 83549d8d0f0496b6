import * as z from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../core';
import { codeSchema } from './codes';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalid_email'));

const passwordSchema = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const addCodeSchema = z.object({ code: codeSchema });
export type AddCodeInput = z.infer<typeof addCodeSchema>;

export const claimEmailSchema = addCodeSchema.extend({ email: emailSchema });
export type ClaimEmailInput = z.infer<typeof claimEmailSchema>;

export const redeemCodeSchema = claimEmailSchema.extend({
    password: newPasswordSchema,
    fullName: createTextSchema(MAX_NAME_LENGTH).optional(),
    /** The mailed code that claims `email` from a login that never confirmed it. */
    emailCode: codeSchema.optional(),
});
export type RedeemCodeInput = z.infer<typeof redeemCodeSchema>;

export const emailCodeSchema = z.object({ emailCode: codeSchema });
export type EmailCodeInput = z.infer<typeof emailCodeSchema>;

export const changeEmailSchema = z.object({ email: emailSchema, password: passwordSchema });
export type ChangeEmailInput = z.infer<typeof changeEmailSchema>;

export const forgotPasswordSchema = z.object({ email: emailSchema });
export type ForgotPasswordInput = z.infer<typeof forgotPasswordSchema>;

export const resetPasswordSchema = forgotPasswordSchema.extend({
    emailCode: codeSchema,
    password: newPasswordSchema,
});
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;

export const changePasswordSchema = z.object({
    password: passwordSchema,
    newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({ password: passwordSchema });
export type DeleteAccountInput = z.infer<typeof deleteAccountSchema>;
