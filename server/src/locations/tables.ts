export interface LocationTables {
  locationPings: {
    alertId: string | null;
    journeyId: string | null;
    lat: number;
    lng: number;
    accuracy: number;
    at: Date;
  };
}
