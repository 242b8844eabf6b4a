import type {Services} from '../data/services';
import {sharePdf} from '../device/pdf';
import type {Account} from '../sync/Account';
import {readReport, type ReportSubject} from './readReport';
import {reportHtml} from './template';

export async function shareReport(
  services: Services,
  account: Account,
  subject: ReportSubject,
  language: string,
): Promise<void> {
  const report = await readReport(services, account, subject);
  await sharePdf({name: report.location.name, html: fonts => reportHtml(report, language, fonts)});
}
