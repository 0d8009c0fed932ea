export interface HostingTables {
  masterKeyCheck: { digest: string };
}
