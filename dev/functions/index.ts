import express from 'express';
import { onRequest } from 'firebase-functions/https';

export const dev = onRequest(express().get('/ready', (_request, response) => response.end()));
