import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {PdfButton} from '@/features/findings/PdfButton';
import type {AuditView} from '@/data/useAudits';
import {useLocation} from '@/data/useLocation';
import {useLocationRecord} from '@/data/useLocationRecord';

function AuditPdf({location, auditId}: {location: Location; auditId: string}): ReactElement {
  return <PdfButton record={useLocationRecord(location, auditId)} />;
}

/** The report of the audit on screen. A void audit, or one whose location is deleted, has none. */
export function ResultPdf({audit}: {audit: AuditView}): ReactElement | null {
  const location = useLocation(audit.locationId).data;
  if (!location || audit.status === 'void') return null;
  return <AuditPdf location={location} auditId={audit.id} />;
}
