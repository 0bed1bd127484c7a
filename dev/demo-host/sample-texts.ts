export const BASHRC = String.raw`PS1='\[\e[1;32m\]demo@teashop\[\e[0m\]:\[\e[1;34m\]\w\[\e[0m\]$ '
alias ls='ls --color=auto'
alias ll='ls -lh'
`;

export const README = `# teashop

The web server of a small, made-up tea shop.

- site/current is the live release
- scripts/deploy.sh checks and publishes a release
- scripts/backup.sh packs the site into backups/site.tar.gz

This is Shellhaul's demo host. Its shell is real, and runs as you on your own computer.
`;

export const ENVIRONMENT = `SHOP_URL=https://teashop.example
DATABASE_HOST=db
LOG_LEVEL=info
WORKERS=4
`;

export const COMPOSE = `services:
  web:
    image: nginx:1.27
    restart: unless-stopped
    ports:
      - "443:443"
    volumes:
      - ./nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ../site/current:/srv/site:ro
  shop:
    image: teashop/shop:1.5.0
    restart: unless-stopped
    env_file: .env
`;

export const NGINX = `server {
    listen 443 ssl;
    server_name teashop.example;
    root /srv/site;

    client_max_body_size 8m;
    gzip on;

    location / {
        try_files $uri $uri/ @shop;
    }

    location @shop {
        proxy_pass http://shop:3000;
        proxy_set_header Host $host;
        proxy_read_timeout 30s;
    }
}
`;

export const BACKUP_SCRIPT = `#!/bin/sh
set -eu
cd "$HOME"
tar -czvf backups/site.tar.gz site config
echo "Wrote backups/site.tar.gz"
`;

export const DEPLOY_SCRIPT = String.raw`#!/bin/sh
# Publishes the newest release.
set -eu
cd "$HOME/site"
release=$(ls releases | tail -n 1)

for file in "releases/$release"/*; do
  test -s "$file"
  sleep 1
  printf '\033[32mok\033[0m %s\n' "$file"
done
ln -sfn "releases/$release" current
echo "Release $release is live"
`;

export const STYLES = `body {
  max-width: 40rem;
  margin: 3rem auto;
  font-family: Georgia, serif;
  color: #23352d;
}
`;

export function homePage(offer: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>The Tea Shop</title>
    <link rel="stylesheet" href="style.css">
  </head>
  <body>
    <h1>The Tea Shop</h1>
    <p>${offer}.</p>
  </body>
</html>
`;
}
