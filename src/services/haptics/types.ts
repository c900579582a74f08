export interface HapticsService {
  notifySuccess(): void;
}
