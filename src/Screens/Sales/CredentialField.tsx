import type { ComponentProps } from "react";
import { Controller, type Control } from "react-hook-form";
import { TextField } from "../../Components/TextField";
import type { SalesCredentials } from "../../Model/Sales/Credentials";

type CredentialFieldProps = ComponentProps<typeof TextField> & {
  control: Control<SalesCredentials>;
  name: keyof SalesCredentials;
};

/** Keeps the keyboard from correcting, suggesting or learning the text. */
export const CredentialField = ({ control, name, ...fieldProps }: CredentialFieldProps) => (
  <Controller
    control={control}
    name={name}
    render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
      <TextField
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        keyboardType="ascii-capable"
        {...fieldProps}
      />
    )}
  />
);
