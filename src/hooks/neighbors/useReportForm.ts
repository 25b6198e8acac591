import { useState } from "react";

import { reportFormSchema, type ReportTarget } from "@domain/safety/report";

import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { sendReport, type ReportOutcome } from "@/services/neighbors/sendReport";

/** `outcome` is undefined until the server has answered. */
export function useReportForm({ targetType, targetId }: ReportTarget) {
  const services = useServices();
  const { uid } = useSession();
  const [outcome, setOutcome] = useState<ReportOutcome>();
  const form = useSchemaForm({
    schema: reportFormSchema,
    defaultValues: { category: "", details: "" },
    async onSubmit({ reason }) {
      setOutcome(await sendReport(services, { reporterId: uid, targetType, targetId, reason }));
    },
  });
  return { ...form, outcome };
}
