import { View } from "react-native";

import { LIMITS } from "@domain/limits";
import { CONDITION_LABELS } from "@domain/tools/labels";
import { toolConditionSchema } from "@domain/tools/tool";

import { CATEGORY_OPTIONS } from "@/components/tools/categoryOptions";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FormField } from "@/components/ui/FormField";
import { Pill } from "@/components/ui/Pill";
import type { ToolEditor } from "@/hooks/tools/useToolEditor";

const CONDITION_OPTIONS = toolConditionSchema.options.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));

const SUGGESTED_PILL = <Pill label="Suggested" tone="info" icon="sparkles" />;
const LOADING_PILL = <Pill label="Looking at your photo…" icon="sparkles" />;

export function DetailFields({ editor: { form, values, suggestions } }: { editor: ToolEditor }) {
  const { isSuggested, nameOptions, hasSuggestedFields } = suggestions;

  return (
    <>
      <View className="gap-2">
        <FormField
          control={form.control}
          name="name"
          label="Name"
          placeholder="What is it?"
          labelAccessory={
            isSuggested("name") ? SUGGESTED_PILL : suggestions.isLoading && LOADING_PILL
          }
          characterLimit={LIMITS.toolNameMaxLength}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={suggestions.handleNameChange}
          onFocus={() => suggestions.markTouched("name")}
          onSubmitEditing={() => form.setFocus("description")}
        />
        {(nameOptions.length > 0 || hasSuggestedFields) && (
          <View className="flex-row flex-wrap gap-2">
            {nameOptions.map((option) => (
              <Chip
                key={option.name}
                label={option.name}
                onPress={() => suggestions.chooseTool(option)}
              />
            ))}
            {hasSuggestedFields && (
              <Button
                label="Clear suggestions"
                icon="close"
                variant="text"
                size="small"
                onPress={suggestions.clearSuggestedFields}
              />
            )}
          </View>
        )}
      </View>
      <ChipGroup
        label="Category"
        labelAccessory={isSuggested("category") && SUGGESTED_PILL}
        options={CATEGORY_OPTIONS}
        value={values.category ?? undefined}
        error={form.formState.errors.category?.message}
        onChange={(category) => form.setValue("category", category, { shouldValidate: true })}
      />
      <FormField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Optional: size, brand, anything a borrower should know"
        labelAccessory={isSuggested("description") && SUGGESTED_PILL}
        characterLimit={LIMITS.toolDescriptionMaxLength}
        multiline
        onFocus={() => suggestions.markTouched("description")}
      />
      <ChipGroup
        label="Condition"
        options={CONDITION_OPTIONS}
        value={values.condition}
        onChange={(condition) => form.setValue("condition", condition)}
      />
    </>
  );
}
