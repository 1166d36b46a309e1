import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { Point } from '../../domain/src/geo.ts';
import type { TestServer } from '../../testing/server.ts';

export const PHONE_SIZE = { width: 390, height: 844 };
export const LAPTOP_SIZE = { width: 1280, height: 800 };

/** One person's browser. */
export class Device {
  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  /** `path` is relative to /app/. */
  async open(path = ''): Promise<void> {
    await this.page.goto(this.server.appUrl + path);
  }

  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    const passwordField = this.page.getByLabel(/^(password|contraseña)$/i);
    await this.page.getByRole('textbox', { name: /^(e-?mail|correo)/i }).fill(email);
    await passwordField.fill(password);
    await this.page.getByRole('button', { name: /^(sign in|iniciar sesión|entrar)$/i }).click();
    await expect(passwordField).toBeHidden();
  }

  async moveTo({ lat, lon }: Point, accuracy = 10): Promise<void> {
    await this.context.grantPermissions(['geolocation']);
    await this.context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
  }

  goOffline(): Promise<void> {
    return this.context.setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.context.setOffline(false);
  }
}
