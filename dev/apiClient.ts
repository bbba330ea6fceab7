import axios, {isAxiosError} from 'axios';
import {isPhotoUpload, toFormData} from '../src/api/photoUpload';
import {ApiError, bindOperations, type ApiClient} from './apiOperations';

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    proxy: false,
  });

  return bindOperations(async ({name, data: body, ...request}) => {
    const data = isPhotoUpload(body) ? toFormData(body) : body;
    try {
      return (await http.request({...request, data})).data;
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        throw new ApiError(name, error.response.status, error.response.data);
      }
      throw error;
    }
  });
}
